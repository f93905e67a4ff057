import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components';
import { createStyles, radii } from '../../../theme';

export function CameraSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.viewport}>
      <Skeleton>
        <SkeletonBlock height={230} radius={radii.card} style={styles.frame} />
      </Skeleton>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewport: { flex: 1, justifyContent: 'center', backgroundColor: colors.camera.background },
  frame: { marginBottom: 200, backgroundColor: colors.camera.control },
}));
