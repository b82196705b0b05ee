import type { SheetProps } from '@/components/ui';
import type { PostProps } from '../post-props';

export type PostOverlayProps = PostProps & Pick<SheetProps, 'overlay'>;
