import type { ReactNode } from 'react';

import { TONE_FILLS, type Tone } from './Badge';
import AppText from './AppText';
import Card from './Card';
import type { IconName } from './Icon';
import IconText from './IconText';

interface NoticeProps {
  /** The fill. The text and icon must carry the meaning without it. */
  tone: Tone;
  /** Shown before the title. */
  icon: IconName;
  /** The first line, in bold. */
  title: string;
  /** A paragraph under the title. */
  body?: string;
  /** The action that resolves the notice. */
  children?: ReactNode;
}

export default function Notice({ tone, icon, title, body, children }: NoticeProps) {
  return (
    <Card style={{ backgroundColor: TONE_FILLS[tone] }}>
      <IconText icon={icon} text={title} variant="bodyBold" />
      {body !== undefined && <AppText>{body}</AppText>}
      {children}
    </Card>
  );
}
