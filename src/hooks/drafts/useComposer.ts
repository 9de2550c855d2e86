import { messageBodySchema } from '@muster/domain/messages/schemas';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { translateIssue } from '../../i18n/translate-issue';
import { sendMessage, type Thread } from '../../services/writes/send-message';
import { useServices } from '../app/useServices';
import { useErrorMessage } from '../format/useErrorMessage';
import { useHiddenFailureToast } from '../forms/useSaveToast';
import { useMessageDraft } from './useMessageDraft';

/** The text stays in the draft store until the server holds it. */
export function useComposer(thread: Thread, onSent: () => void) {
  const { i18n } = useTranslation();
  const services = useServices();
  const { drafts } = services;
  const getErrorMessage = useErrorMessage();
  const showHiddenFailure = useHiddenFailureToast();
  const { id: clientId = createUuid(), body: text = '' } =
    useMessageDraft(thread.id) ?? {};
  const result = messageBodySchema.safeParse(text);
  const issue = text.trim() ? result.error?.issues[0] : undefined;

  function setText(body: string): void {
    if (body) {
      drafts.saveDraft({
        kind: 'message',
        ...thread,
        edits: { id: clientId, body },
      });
    } else {
      drafts.removeDraft(thread.id);
    }
  }

  async function sendText(sentText: string): Promise<void> {
    await sendMessage(
      services,
      thread,
      messageBodySchema.parse(sentText),
      clientId,
    );
    // The thread can be reopened, and its text edited, during the request.
    if (drafts.findDraft('message', thread.id)?.edits.body === sentText) {
      drafts.removeDraft(thread.id);
    }
    onSent();
  }

  const { mutate, isPending, error } = useMutation<void, Error, string>({
    mutationFn: sendText,
    onError: showHiddenFailure,
  });

  return {
    text,
    setText,
    isValid: result.success,
    sendText: () => mutate(text),
    isSending: isPending,
    errorMessage: issue
      ? translateIssue(i18n, issue)
      : error && getErrorMessage(error),
  };
}
