import type { Profile } from '@tarima/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '@/components/form/leave-guard';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { NotLoaded, Screen, TopBar } from '@/components/ui';
import { useSaveProfile } from '@/hooks/own-profiles';
import { useProfile } from '@/hooks/profiles';
import { useFreshSnapshot } from '@/hooks/use-fresh-snapshot';
import { useProfileForm } from '@/hooks/use-profile-form';
import { toast } from '@/store/toasts';
import { differ, valuesOf } from '@/utils/profile-values';
import { ProfileFormBody } from './profile-form-body';

export function EditProfileScreen(): ReactNode {
  const { id, field } = useLocalSearchParams<{ id: string; field?: string }>();
  const query = useProfile(id);
  const profile = useFreshSnapshot(query);

  if (!profile) {
    return (
      <Screen>
        <TopBar exit="close" />
        <NotLoaded query={query} />
      </Screen>
    );
  }
  return profile.own ? (
    <Editor key={profile.id} profile={profile} opensAt={field} />
  ) : (
    <NotFoundScreen />
  );
}

function Editor({ profile, opensAt }: { profile: Profile; opensAt?: string }): ReactNode {
  const { t } = useTranslation();
  const [start] = useState(() => valuesOf(profile));
  const { form, uploads } = useProfileForm(start);
  const save = useSaveProfile(profile);
  const isChanged = useWatch({ control: form.control, compute: (values) => differ(values, start) });
  const [isSaved, setSaved] = useState(false);

  // Only once the guard has stood down.
  useEffect(() => {
    if (isSaved) router.dismissTo(`/profile/${profile.id}`);
  }, [isSaved, profile.id]);

  return (
    <Screen>
      <TopBar exit="close" title={t('profileForm.editTitle')} />
      <ProfileFormBody
        form={form}
        uploads={uploads}
        saved={profile}
        opensAt={opensAt}
        submitLabel={t('common.save')}
        onSave={async (body) => {
          await save(body);
          toast.success(t('profileForm.saved'));
          setSaved(true);
        }}
      />
      <LeaveGuard unsaved={!isSaved && (isChanged || uploads.unfinished.length > 0)} />
    </Screen>
  );
}
