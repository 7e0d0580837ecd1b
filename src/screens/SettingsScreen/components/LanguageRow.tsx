import {useAtom} from 'jotai';
import LanguagesIcon from 'lucide-static/icons/languages.svg';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LANGUAGE_SETTINGS, languageSettingAtom} from '@/atoms/preferences';
import {LinkRow} from '@/components/LinkRow';
import {OptionSheet} from '@/components/OptionSheet';

export function LanguageRow(): ReactElement {
  const {t} = useTranslation();
  const [languageSetting, setLanguageSetting] = useAtom(languageSettingAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow
        icon={LanguagesIcon}
        title={t('settings.language')}
        subtitle={t(`settings.languageOption.${languageSetting}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title={t('settings.language')}
        isOpen={isSheetOpen}
        options={LANGUAGE_SETTINGS}
        selectedOption={languageSetting}
        getLabel={option => t(`settings.languageOption.${option}`)}
        onSelect={setLanguageSetting}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
