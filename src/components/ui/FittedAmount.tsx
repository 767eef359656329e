import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, type ColorName } from '../../theme';
import AppText from './AppText';
import { getTextStyle } from './textStyle';

/** The screen padding, outline and padding of a featured card, on both sides. */
const CARD_INSET = 80;
/** An upper bound on the mean advance of the amount font's characters, in em. */
const CHARACTER_WIDTH_EM = 0.64;

interface FittedAmountProps {
  /** The formatted amount. */
  text: string;
  /** Defaults to `primary`. */
  color?: ColorName;
}

/** The large figure of a featured card. It shrinks to stay on one line. */
export default function FittedAmount({ text, color = 'primary' }: FittedAmountProps) {
  const { width } = useWindowDimensions();
  const { fontSize, lineHeight } = getTextStyle('amount', text);
  const lineWidth = Math.min(width, MAX_CONTENT_WIDTH) - CARD_INSET;
  const scale = Math.min(1, lineWidth / (text.length * CHARACTER_WIDTH_EM * fontSize));
  return (
    <AppText
      testID="amount"
      variant="amount"
      color={color}
      style={{ fontSize: fontSize * scale, lineHeight: Math.ceil(lineHeight * scale) }}
    >
      {text}
    </AppText>
  );
}
