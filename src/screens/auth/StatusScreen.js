import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';

/** The frame of a screen that is shown outside every navigator. */
export default function StatusScreen({ children }) {
  return (
    <Screen>
      <TabHeader title="Mantel" />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
