import ActionBar from '../components/ActionBar';
import Button from '../components/Button';
import FormError from './fields/FormError';

export default function SubmitBar({ form, submit, banner, ...buttonProps }) {
  return (
    <ActionBar banner={banner || <FormError form={form} />}>
      <Button grow isBusy={submit.isBusy} onPress={submit.run} {...buttonProps} />
    </ActionBar>
  );
}
