import AppText from './AppText';

export default function Hint(props) {
  return <AppText variant="label" color="textSecondary" {...props} />;
}
