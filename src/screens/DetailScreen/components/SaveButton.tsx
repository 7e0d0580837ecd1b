import {useSetAtom} from 'jotai';
import HeartIcon from 'lucide-static/icons/heart.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {toggleSavedKindergartenAtom} from '@/atoms/savedKindergartens';
import {createSnapshotFromDetail} from '@/atoms/snapshot';
import {IconButton} from '@/components/IconButton';
import {useIsSaved} from '@/hooks/useIsSaved';
import {useToast} from '@/hooks/useToast';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

export function SaveButton({kindergarten}: {kindergarten: KindergartenDetail}): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const toggleSaved = useSetAtom(toggleSavedKindergartenAtom);
  const isSaved = useIsSaved(kindergarten.id);

  function handlePress(): void {
    toggleSaved(createSnapshotFromDetail(kindergarten));
    if (!isSaved) showToast(t('detail.savedToast'));
  }

  return (
    <IconButton
      source={HeartIcon}
      label={t(isSaved ? 'detail.unsave' : 'detail.save')}
      color={isSaved ? 'accent' : 'text'}
      isFilled={isSaved}
      onPress={handlePress}
    />
  );
}
