import AppText from './AppText';

export default function SectionTitle(props) {
  return <AppText role="heading" variant="subheading" {...props} />;
}
