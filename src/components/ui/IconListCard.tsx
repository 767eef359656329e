import type { ComponentProps } from 'react';

import type { ColorName } from '../../theme';
import Card from './Card';
import type { IconName } from './Icon';
import IconText from './IconText';

interface IconListCardProps extends Pick<ComponentProps<typeof Card>, 'title' | 'variant'> {
  /** The card is not rendered when this is empty. */
  items: string[];
  /** The bullet of every item. */
  icon: IconName;
  /** Defaults to `text`. */
  iconColor?: ColorName;
}

export default function IconListCard({ items, icon, iconColor, ...cardProps }: IconListCardProps) {
  if (items.length === 0) return null;
  return (
    <Card {...cardProps}>
      {items.map((text, index) => (
        <IconText key={index} icon={icon} iconColor={iconColor} text={text} />
      ))}
    </Card>
  );
}
