// Asks before something that is hard to undo, in a dialog: Alert does nothing in a browser.
import { create } from 'zustand';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Row } from '../Stacks';
import { Text } from '../Text';
import type { Question } from './question';

const useAsking = create<{ question?: Question; resolve?: (yes: boolean) => void }>(() => ({}));

export const confirm = (question: Question) =>
  new Promise<boolean>((resolve) => useAsking.setState({ question, resolve }));

export function ConfirmHost() {
  const { question, resolve } = useAsking();
  if (!question) return null;
  const answer = (yes: boolean) => () => {
    useAsking.setState({}, true);
    resolve?.(yes);
  };
  return (
    <Sheet title={question.title} onClose={answer(false)}>
      {question.message && <Text color="muted">{question.message}</Text>}
      <Row justify="flex-end" wrap>
        <Button kind="plain" label="Cancel" onPress={answer(false)} />
        <Button
          kind={question.destructive ? 'danger' : 'primary'}
          label={question.action}
          onPress={answer(true)}
        />
      </Row>
    </Sheet>
  );
}
