import { View } from 'react-native';

import AppText from './AppText';
import HeaderGradient from './HeaderGradient';
import Row from './Row';
import Stack from './Stack';

/** The header of a tab's root screen. */
export default function TabHeader({ overline, title, actions, children }) {
  return (
    <HeaderGradient>
      <Row gap="sm">
        <Stack gap="none" grow>
          {overline && (
            <AppText variant="label" color="onHeader" numberOfLines={2}>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant="title" color="onHeader" numberOfLines={2}>
            {title}
          </AppText>
        </Stack>
        <View>{actions}</View>
      </Row>
      {children}
    </HeaderGradient>
  );
}
