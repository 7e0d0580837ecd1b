import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {childProfileAtom} from '@/atoms/preferences';
import {type ChildClass, getChildClass} from '@naranhi/core/rules/childClass';

export function useChildClass(): ChildClass | null {
  const profile = useAtomValue(childProfileAtom);
  return useMemo(() => profile && getChildClass(profile, new Date()), [profile]);
}
