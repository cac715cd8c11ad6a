import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { ScreenFrame } from '@/components/base/ScreenFrame';
import { FieldCard } from '@/components/ui/form/FieldCard';
import { TextBox } from '@/components/ui/form/TextBox';
import { useSignIn } from '@/hooks/useSignIn';
import { sizes, space } from '@/theme';

interface SignInScreenProps {
  lastOrg: string;
  wasEnded: boolean;
}

export function SignInScreen({ lastOrg, wasEnded }: SignInScreenProps) {
  const { t } = useTranslation();
  const { org, setOrg, error, signIn } = useSignIn(lastOrg);
  return (
    <ScreenFrame
      title="Waypost"
      footer={
        <Button
          label={t(error ? 'common.retry' : 'signIn.button')}
          isBusy={signIn.isBusy}
          onPress={signIn.run}
        />
      }
    >
      <View style={styles.welcome}>
        <Image
          accessibilityLabel="Waypost"
          source={require('../assets/icon.png')}
          style={styles.icon}
        />
        <AppText kind="title" style={styles.centred}>
          {t('signIn.promise')}
        </AppText>
        <AppText color="mutedInk" style={styles.centred}>
          {t('signIn.promiseDetail')}
        </AppText>
      </View>
      {wasEnded && <Banner tone="caution" text={t('signIn.ended')} />}
      <FieldCard label={t('signIn.org')} hint={t('signIn.orgHint')} error={error}>
        <TextBox
          label={t('signIn.org')}
          value={org}
          onChangeText={setOrg}
          onSubmitEditing={() => signIn.run()}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
        />
      </FieldCard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.l,
  },
  icon: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    marginBottom: space.m,
    borderRadius: space.xl,
  },
  centred: { textAlign: 'center' },
});
