import { useQuery } from '@tanstack/react-query';

import { type CityIndex, EMPTY_CITY_INDEX, parseCityIndex } from '../domain/geography/cities';
import { type LandOutlines, parseLandOutlines } from '../domain/geography/land';
import type { AssetName } from '../platform/assets';
import { usePlatform } from '../platform/PlatformContext';
import type { QueryState } from './hooks';

/** Reads and parses an asset once per launch. */
function useAsset<Result>(name: AssetName, parse: (text: string) => Result): QueryState<Result> {
  const { assets } = usePlatform();
  const { data, isError, refetch } = useQuery<Result>({
    queryKey: ['asset', name],
    queryFn: async () => parse(await assets.readText(name)),
    meta: { tables: [] },
    gcTime: Infinity,
  });
  return { data, isError, retry: () => void refetch() };
}

export function useLandOutlines(): QueryState<LandOutlines> {
  return useAsset('land', parseLandOutlines);
}

/** The index is empty until the asset has loaded. */
export function useCityIndex(): CityIndex {
  return useAsset('cities', parseCityIndex).data ?? EMPTY_CITY_INDEX;
}
