import { nameIn, SUBJECTS } from '@tarima/contract';
import type { TFunction } from 'i18next';
import { choiceFilter, textIn, type Filter } from '@/components/filters';
import { SubjectPicker } from '@/components/form/subject-picker';

function createSubjectFilter(label: string): Filter {
  return {
    label,
    icon: 'music-note',
    params: ['subject'],
    describe: (values, { language }) => nameIn(SUBJECTS, textIn(values, 'subject') ?? '', language),
    control: ({ values, onChange }) => (
      <SubjectPicker
        label={label}
        value={textIn(values, 'subject')}
        onChange={(subject) => onChange({ subject })}
      />
    ),
  };
}

export function createLessonFilters(t: TFunction): Filter[] {
  return [
    createSubjectFilter(t('lessons.subject')),
    choiceFilter({
      param: 'mode',
      label: t('lessons.mode'),
      icon: 'videocam',
      choices: [
        { value: 'online', label: t('trade.mode.online'), icon: 'videocam' },
        { value: 'in_person', label: t('trade.mode.in_person'), icon: 'place' },
      ],
    }),
  ];
}
