import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { AppText } from './AppText';

/** Titles the cards below it. */
export function Heading({ children }: { children: string }) {
  return (
    <AppText role="heading" kind="label" color="mutedInk" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.s, marginHorizontal: space.xs },
});
