import type { ProfileSummary } from '@tarima/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, RatingLine, Row } from '@/components/ui';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { useFormats } from '@/hooks/use-formats';

interface ProfileLinkProps {
  profile: ProfileSummary;
  /** A suspended account's profile is hidden from admins too, so its row is not a link. */
  isSuspended?: boolean;
  onNavigate?: () => void;
}

export function ProfileLink({ profile, isSuspended, onNavigate }: ProfileLinkProps): ReactNode {
  const formats = useFormats();
  const isLargeText = useIsLargeText();

  function openProfile(): void {
    onNavigate?.();
    router.push(`/profile/${profile.id}`);
  }

  return (
    <Row
      leading={<Avatar profile={profile} size={44} />}
      title={profile.display_name}
      detail={formats.describeProfile(profile)}
      trailing={!isLargeText && <RatingLine profile={profile} />}
      onPress={isSuspended ? undefined : openProfile}
    />
  );
}
