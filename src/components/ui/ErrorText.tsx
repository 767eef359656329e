import IconText from './IconText';
import { useAnnouncement } from './useAnnouncement';

/** An error beside its cause. A screen reader announces it. */
export default function ErrorText({ text }: { text: string }) {
  useAnnouncement(text);
  return <IconText icon="alert-circle" color="error" variant="captionBold" text={text} />;
}
