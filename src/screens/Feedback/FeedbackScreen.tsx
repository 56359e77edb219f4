import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Choice } from '../../components/Choice';
import { showToast } from '../../components/toasts';
import { useStack } from '../../hooks/useStack';
import { useDrafts, useOutbox } from '../../hooks/useStores';
import type { ScreenProps } from '../../types/routes';
import { StackPage } from '../shared/pages';
import { ExhibitorPicker } from './components/ExhibitorPicker';
import { RatingInput } from './components/RatingInput';
import { TextFields } from './components/TextFields';
import { resolver } from './resolver';

const TOPICS = [
  ['event', 'Event'],
  ['exhibitor', 'Exhibitor'],
  ['app', 'App'],
] as const;

const MyFeedbackLink = observer(function MyFeedbackLink(): ReactNode {
  const stack = useStack();
  const count = useOutbox().items.length;
  return (
    <Button
      kind="link"
      icon="history"
      label={count ? `My feedback (${count})` : 'My feedback'}
      onPress={() => stack.navigate('MyFeedback')}
    />
  );
});

/** What is typed is kept as a draft, so going back loses nothing. */
export function FeedbackScreen({
  route,
  navigation,
}: ScreenProps<'Feedback'>): ReactNode {
  const drafts = useDrafts();
  const [{ id, fields }] = useState(() =>
    drafts.open(route.params?.exhibitorId ?? null),
  );
  const { control, formState, handleSubmit, subscribe, trigger } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: fields,
  });
  const topic = useController({ control, name: 'topic' }).field;
  const exhibitor = useController({ control, name: 'exhibitorId' }).field;
  const rating = useController({ control, name: 'rating' }).field;
  const { isValid, isSubmitting } = formState;

  useEffect(() => {
    // A draft that is picked up again shows at once what is still wrong with it.
    trigger();
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => drafts.keep(id, { ...values }),
    });
  }, [drafts, id, subscribe, trigger]);

  const submit = handleSubmit(async (form) => {
    if ((await drafts.submit(id, form)) && navigation.isFocused()) {
      showToast('good', 'Saved – will send when online');
      navigation.replace('MyFeedback');
    }
  });

  return (
    <StackPage
      scroll
      title="Feedback"
      footer={
        <Button
          kind="main"
          icon="send-outline"
          label="Submit"
          disabled={!isValid || isSubmitting}
          onPress={submit}
        />
      }
    >
      <Choice
        label="What is it about?"
        options={TOPICS}
        value={topic.value}
        onChange={topic.onChange}
      />
      {topic.value === 'exhibitor' && (
        <ExhibitorPicker
          value={exhibitor.value}
          onChange={exhibitor.onChange}
        />
      )}
      <RatingInput value={rating.value} onChange={rating.onChange} />
      <TextFields control={control} />
      <MyFeedbackLink />
    </StackPage>
  );
}
