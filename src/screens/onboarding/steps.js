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
    icon: 'hand-heart-outline',
    tone: 'primary',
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
    icon: 'account-outline',
    tone: 'primary',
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
    icon: 'cake-variant-outline',
    tone: 'accent',
    question: 'What year were you born?',
    explanation: 'Your age helps doctors understand your readings.',
    fieldNames: ['birthYear'],
    renderFields: fieldProps => (
      <BirthYearField hideLabel placeholder="Year" autoFocus {...fieldProps} />
    ),
  },
  {
    routeName: 'Sex',
    icon: 'human-male-female',
    tone: 'sleep',
    question: 'What is your sex?',
    explanation: 'Doctors take it into account when they prescribe.',
    fieldNames: ['sex'],
    renderFields: ({ control }) => <SexField control={control} />,
  },
  {
    routeName: 'Conditions',
    icon: 'heart-pulse',
    tone: 'heartRate',
    question: 'Do you have any of these conditions?',
    explanation: 'Choose all that apply, or none.',
    fieldNames: ['conditions', 'otherConditions'],
    renderFields: ({ control }) => <ConditionsFields control={control} />,
  },
  {
    routeName: 'DisplayMode',
    icon: 'format-size',
    tone: 'bloodOxygen',
    question: 'Which text size suits you?',
    explanation: 'Tap one to try it. You can change it at any time.',
    fieldNames: [],
    renderFields: () => <DisplayModeChoice />,
  },
];

/** Returns the onboarding steps in order. Someone who only follows a relative gives only a name. */
export const listSteps = isViewerOnly =>
  STEPS.filter(step => !isViewerOnly || step.isForViewers);
