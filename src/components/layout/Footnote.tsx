import { StyleSheet } from 'react-native';

import AppText from '../ui/AppText';

/** A centred line on the canvas at the end of a screen. */
export default function Footnote({ text }: { text: string }) {
  return (
    <AppText variant="captionBold" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
