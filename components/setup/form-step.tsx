import { useIsFocused } from '@react-navigation/native';
import { isPlace, type CheckedProfile, type Profile, type ProfileType } from '@tarima/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormIntro } from '@/components/form/form-intro';
import { ProfileFormBody } from '@/components/profile-form/profile-form-body';
import { ProgressBar, Text, TopBar } from '@/components/ui';
import { space } from '@/constants/layout';
import { useMe } from '@/contexts/member';
import { useSaveProfile } from '@/hooks/own-profiles';
import { useBackKey } from '@/hooks/use-back-key';
import { useProfileForm } from '@/hooks/use-profile-form';
import { changeFormDraft, setupOf } from '@/store/setup';
import { toast } from '@/store/toasts';
import { blankValues, valuesOf, type ProfileValues } from '@/utils/profile-values';
import { ReuseOffer } from './reuse-offer';

interface FormStepProps {
  type: ProfileType;
  number: number;
  total: number;
  onBack: () => void;
  onSaved: (profile: Profile) => void;
}

function startingValues(
  userId: string,
  type: ProfileType,
  saved: Profile | undefined,
): ProfileValues {
  const draft = setupOf(userId).forms[type];
  if (!saved) return draft?.values ?? blankValues(type);
  // A draft that was never sent must not replace a profile made meanwhile on another device.
  return (draft?.sentAs ? draft.values : undefined) ?? valuesOf(saved);
}

export function FormStep({ type, number, total, onBack, onSaved }: FormStepProps): ReactNode {
  const { t } = useTranslation();
  const { user, profiles } = useMe();
  const [saved] = useState(() => profiles.find((profile) => profile.type === type));
  const [start] = useState(() => startingValues(user.id, type, saved));
  const { form, uploads } = useProfileForm(start);
  const save = useSaveProfile(saved);
  const previous = profiles.filter((profile) => profile.type !== type).at(-1);
  const {
    subscribe,
    formState: { isSubmitting },
  } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => changeFormDraft(user.id, type, { values }),
      }),
    [subscribe, type, user.id],
  );

  function goBack(): void {
    if (uploads.unfinished.length > 0) toast.info(t('setup.waitForPictures'));
    else if (!isSubmitting) onBack();
  }
  useBackKey(useIsFocused(), goBack);

  async function saveAndMoveOn(body: CheckedProfile): Promise<void> {
    const profile = await save(body);
    changeFormDraft(user.id, type, { values: undefined });
    onSaved(profile);
  }

  const progress = t('setup.progress', { number, total });
  return (
    <>
      <TopBar onExit={goBack}>
        <View style={styles.bar}>
          <ProgressBar label={progress} progress={number / (total + 1)} height={6} />
        </View>
        <Text variant="label" tone="muted" style={styles.count}>
          {progress}
        </Text>
      </TopBar>
      <ProfileFormBody
        form={form}
        uploads={uploads}
        saved={saved}
        submitLabel={t(number < total ? 'setup.next' : 'setup.finish')}
        onSave={saveAndMoveOn}
      >
        <FormIntro
          title={t(`setup.titles.${type}`)}
          lead={t(isPlace(type) ? 'setup.placeLead' : 'setup.lead')}
        />
        {previous && !saved && <ReuseOffer source={previous} />}
      </ProfileFormBody>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  count: { paddingLeft: space.sm, paddingRight: space.md },
});
