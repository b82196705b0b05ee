import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  readParams,
  writeParams,
  type ParamRules,
  type Params,
  type ParamsOf,
} from '@/utils/params';

/** State that lives in the screen's own route, so that Back and links restore it. */
export function useRouteParams<Rules extends ParamRules>(
  rules: Rules,
): [values: ParamsOf<Rules>, change: (changes: Params) => void] {
  // The router's own `setParams` writes to whichever screen is in front by then.
  const navigation = useNavigation<NavigationProp<Record<string, Params>>>();
  const { params } = useRoute();
  const values = useMemo(() => readParams(rules, { ...params }), [rules, params]);
  return [values, (changes) => navigation.setParams(writeParams(changes))];
}
