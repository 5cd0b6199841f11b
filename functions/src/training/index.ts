import type { TrainingCallables } from '@/domain/training/contracts';

import type { Dependencies } from '../common/dependencies';
import type { FunctionsFor } from '../common/functionsFor';
import { deletePost } from './deletePost';
import { editPost } from './editPost';
import { publishPost } from './publishPost';
import { saveLink } from './saveLink';

export function trainingFunctions(dependencies: Dependencies): FunctionsFor<TrainingCallables> {
  return {
    publishPost: publishPost(dependencies),
    editPost: editPost(dependencies),
    deletePost: deletePost(dependencies),
    saveLink: saveLink(dependencies),
  };
}
