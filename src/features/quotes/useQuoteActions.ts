import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import HardHat from 'lucide-react-native/icons/hard-hat';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Trash from 'lucide-react-native/icons/trash';
import type { Quote } from '@/domain/quote';
import { pdfText } from '@/features/pdf/PdfScreen';
import { common } from '@/i18n/common';
import { recordWithdrawal } from '@/services/invoices/quoteInvoicing';
import { sharePdf } from '@/services/pdf';
import { deleteDraft, duplicateQuote, markSent, refuseQuote } from '@/services/quotes/quoteMoves';
import type { IconAction } from '@/ui/Button';
import { useOverlays } from '@/ui/overlays';
import { useServices } from '@/ui/services';
import type { MenuItem } from '@/ui/useActionMenu';
import { useLeaveDeleted } from '@/ui/useLeaveDeleted';
import type { Action } from '@/ui/usePress';
import { text } from './text';
import { useConfirmPrices } from './useConfirmPrices';

interface QuoteActions {
  preview: IconAction;
  send: Action;
  sign: Action;
  duplicate: Action;
  menuItems: (MenuItem | false)[];
}

/** Every status move. Each waits for `flush`, so that it acts on what the screen shows. */
export function useQuoteActions(
  { id, status, projectId, content, withdrawnAt }: Quote,
  flush?: () => Promise<void>,
): QuoteActions {
  const ctx = useServices();
  const { ask, confirmDelete } = useOverlays();
  const leave = useLeaveDeleted();
  const confirmPrices = useConfirmPrices(id);
  const saved = (action: Action) => async (): Promise<void> => {
    await flush?.();
    await action();
  };
  const confirmed = (action: Action): Action =>
    saved(async () => (await confirmPrices()) && action());
  const duplicate = saved(async () => router.push(`/quotes/${await duplicateQuote(ctx, id)}`));
  const refuse = saved(async () => {
    if (
      await ask({
        title: text.refuseTitle,
        body: text.refuseBody,
        confirm: text.refuse,
        destructive: true,
      })
    )
      await refuseQuote(ctx, id);
  });
  async function withdraw(): Promise<void> {
    if (
      await ask({
        title: text.withdraw,
        body: text.withdrawBody,
        confirm: text.withdraw,
        destructive: true,
      })
    )
      await recordWithdrawal(ctx, id);
  }
  const remove = saved(async () => {
    if (!(await confirmDelete(text.deleteTitle, text.deleteBody))) return;
    await deleteDraft(ctx, id);
    leave();
  });
  return {
    preview: {
      label: pdfText.preview,
      icon: Eye,
      onPress: saved(() => router.push(`/quotes/${id}/pdf`)),
    },
    send: confirmed(async () => sharePdf(ctx, await markSent(ctx, id))),
    sign: confirmed(() => router.push(`/quotes/${id}/sign`)),
    duplicate,
    menuItems: [
      status === 'draft' && {
        label: text.markSent,
        icon: MailCheck,
        onPress: confirmed(() => markSent(ctx, id)),
      },
      { label: common.duplicate, icon: Copy, onPress: duplicate },
      {
        label: text.openProject,
        icon: HardHat,
        onPress: saved(() => router.push(`/projects/${projectId}`)),
      },
      status === 'signed' &&
        content.place === 'home' &&
        !withdrawnAt && { label: text.withdraw, icon: Ban, danger: true, onPress: withdraw },
      status === 'sent' && { label: text.refuse, icon: Ban, danger: true, onPress: refuse },
      status === 'draft' && { label: common.delete, icon: Trash, danger: true, onPress: remove },
    ],
  };
}
