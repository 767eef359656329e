import { View } from 'react-native';

import SectionHeading from '../layout/SectionHeading';
import AppText from '../ui/AppText';

interface ListSectionHeadingProps {
  /** A level 2 heading. */
  title: string;
  /** Says why these estimates are set apart. */
  caption: string;
}

export default function ListSectionHeading({ title, caption }: ListSectionHeadingProps) {
  return (
    <View>
      <SectionHeading title={title} />
      <AppText variant="captionBold">{caption}</AppText>
    </View>
  );
}
