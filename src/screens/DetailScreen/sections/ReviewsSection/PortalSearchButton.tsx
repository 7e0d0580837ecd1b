import {useNavigation} from '@react-navigation/native';
import SearchIcon from 'lucide-static/icons/search.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import type {KindergartenDetail} from '@naranhi/core/api/kindergarten';

const PORTAL_SEARCH_URL = 'https://m.search.naver.com/search.naver';

export function PortalSearchButton({
  kindergarten: {district, name},
}: {
  kindergarten: KindergartenDetail;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const url = `${PORTAL_SEARCH_URL}?query=${encodeURIComponent(`${district} ${name} 후기`)}`;

  return (
    <Button
      label={t('reviews.searchPortal')}
      icon={SearchIcon}
      variant="outlined"
      size="medium"
      onPress={() => navigation.navigate('Browser', {url})}
    />
  );
}
