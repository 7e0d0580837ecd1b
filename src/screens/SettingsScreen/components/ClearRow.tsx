import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import type {SvgSource} from '@/components/Icon';
import {Column} from '@/components/layout';
import {LinkRow} from '@/components/LinkRow';
import {Sheet} from '@/components/Sheet';
import {Text} from '@/components/Text';
import {useToast} from '@/hooks/useToast';

interface ClearRowProps {
  list: 'recentAddresses' | 'tray';
  icon: SvgSource;
  itemCount: number;
  onClear: () => void;
}

/** A row that clears a stored list after confirmation. */
export function ClearRow({list, icon, itemCount, onClear}: ClearRowProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t(`settings.${list}.action`);

  function clearList(): void {
    onClear();
    setIsConfirming(false);
    showToast(t(`settings.${list}.done`));
  }

  return (
    <>
      <LinkRow
        icon={icon}
        title={title}
        itemCount={itemCount}
        disabled={itemCount === 0}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet title={title} isOpen={isConfirming} onClose={() => setIsConfirming(false)}>
        <Column $gap="xl">
          <Text color="secondaryText">{t(`settings.${list}.confirmation`)}</Text>
          <Column $gap="sm">
            <Button label={t(`settings.${list}.confirm`)} variant="danger" onPress={clearList} />
            <Button
              label={t('common.cancel')}
              variant="outlined"
              onPress={() => setIsConfirming(false)}
            />
          </Column>
        </Column>
      </Sheet>
    </>
  );
}
