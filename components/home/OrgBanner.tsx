import { inkOn } from '@waypost/domain/palette';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Panel } from '@/components/base/Panel';
import { Grow, Row } from '@/components/base/Row';
import { useAccount } from '@/contexts/session';
import { colors, radius, sizes } from '@/theme';

export function OrgBanner() {
  const { org, user } = useAccount();
  const ink = { color: inkOn(org.brandColor) };
  return (
    <Panel style={{ backgroundColor: org.brandColor }}>
      <Row>
        {org.logoUrl && (
          <Image
            accessibilityLabel={org.name}
            source={org.logoUrl}
            contentFit="contain"
            style={styles.logo}
          />
        )}
        <Grow>
          <AppText kind="title" style={ink}>
            {org.name}
          </AppText>
          <AppText kind="note" style={ink}>
            {user.displayName}
          </AppText>
        </Grow>
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
});
