import { useQuery } from '@tanstack/react-query';
import { api } from '@/core/api';

export function useFeeTiers() {
  return useQuery({
    queryKey: ['fees'],
    queryFn: async () => (await api.get('/admin/fees')).items,
  });
}
