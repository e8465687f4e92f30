import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { changeDisplayName } from '../services/profile.service';

export function useRename(onSaved: () => void): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: changeDisplayName, onSuccess: onSaved });
}
