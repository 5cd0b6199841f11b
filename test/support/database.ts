import { db, entityOf } from '../../functions/src/common/firebase';

/** The documents of a collection whose field has a value. */
export async function documentsWith(collection: string, field: string, value: unknown) {
  const { docs } = await db().collection(collection).where(field, '==', value).get();
  return docs.map((snapshot) => entityOf<Record<string, unknown>>(snapshot));
}
