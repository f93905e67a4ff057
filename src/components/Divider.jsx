import { View } from 'react-native';

import { createStyles } from '../theme';

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
