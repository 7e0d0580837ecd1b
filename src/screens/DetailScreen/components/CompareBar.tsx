import CheckIcon from 'lucide-static/icons/check.svg';
import PlusIcon from 'lucide-static/icons/plus.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {createCandidateFromDetail} from '@/atoms/trayCandidate';
import {Button} from '@/components/Button';
import {BottomBar, Column} from '@/components/layout';
import {useAddToCompare} from '@/hooks/useAddToCompare';
import {useIsInTray} from '@/hooks/useIsInTray';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

export function CompareBar({kindergarten}: {kindergarten: KindergartenDetail}): ReactElement {
  const {t} = useTranslation();
  const addToCompare = useAddToCompare();
  const isInTray = useIsInTray(kindergarten.id);
  return (
    <BottomBar>
      <Column $grow>
        <Button
          label={t(isInTray ? 'detail.inCompare' : 'detail.addToCompare')}
          icon={isInTray ? CheckIcon : PlusIcon}
          variant={isInTray ? 'tinted' : 'primary'}
          onPress={() => addToCompare(createCandidateFromDetail(kindergarten))}
        />
      </Column>
    </BottomBar>
  );
}
