import {
  BirthYearField,
  ConditionsFields,
  NameField,
  SexField,
} from '../../components/account/ProfileFields';
import { OptionsField } from '../../components/forms';
import { PURPOSE_OPTIONS } from '../../content/profileOptions';
import DisplayModeChoice from './DisplayModeChoice';

const STEPS = [
  {
    routeName: 'Purpose',
    question: 'What brings you to Ringwell?',
    fieldNames: ['isViewerOnly'],
    isForViewers: true,
    renderFields: ({ control }) => (
      <OptionsField
        control={control}
        name="isViewerOnly"
        options={PURPOSE_OPTIONS}
      />
    ),
  },
  {
    routeName: 'Name',
    question: 'What is your name?',
    explanation: 'Your care team and your family will see it.',
    fieldNames: ['name'],
    isForViewers: true,
    renderFields: fieldProps => (
      <NameField
        hideLabel
        placeholder="First and last name"
        autoFocus
        enterKeyHint="next"
        {...fieldProps}
      />
    ),
  },
  {
    routeName: 'BirthYear',
    question: 'What year were you born?',
    explanation: 'Your age helps doctors understand your readings.',
    fieldNames: ['birthYear'],
    renderFields: fieldProps => (
      <BirthYearField hideLabel placeholder="Year" autoFocus {...fieldProps} />
    ),
  },
  {
    routeName: 'Sex',
    question: 'What is your sex?',
    explanation: 'Doctors take it into account when they prescribe.',
    fieldNames: ['sex'],
    renderFields: ({ control }) => <SexField control={control} />,
  },
  {
    routeName: 'Conditions',
    question: 'Do you have any of these conditions?',
    explanation: 'Choose all that apply, or none.',
    fieldNames: ['conditions', 'otherConditions'],
    renderFields: ({ control }) => <ConditionsFields control={control} />,
  },
  {
    routeName: 'DisplayMode',
    question: 'Which text size suits you?',
    explanation: 'You can change this later in Me.',
    fieldNames: [],
    renderFields: () => <DisplayModeChoice />,
  },
];

/** Returns the onboarding steps in order. Someone who only follows a relative gives only a name. */
export const listSteps = isViewerOnly =>
  STEPS.filter(step => !isViewerOnly || step.isForViewers);
