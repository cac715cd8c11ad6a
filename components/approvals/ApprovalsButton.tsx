import { manages } from '@waypost/domain/people';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/base/IconButton';
import { useAccount } from '@/contexts/session';
import { useApprovals } from '@/hooks/queries';
import { useGo } from '@/hooks/routes';

export function ApprovalsButton() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const go = useGo();
  const count = useApprovals()?.filter(({ canDecide }) => canDecide).length;
  return (
    manages(user) && (
      <IconButton
        icon="file-tray-outline"
        label={t('approvals.title')}
        count={count}
        onPress={() => go.navigate('Approvals')}
      />
    )
  );
}
