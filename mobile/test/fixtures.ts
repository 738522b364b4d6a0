export { SIGN_IN_CODE } from '../../dev/fakes/accounts';
export { articles } from '../../dev/fakes/catalog/articles';
export { geocoderPlaces, places } from '../../dev/fakes/catalog/places';
export { regions } from '../../dev/fakes/catalog/regions';
export { FAKE_API_URL } from '../../dev/fakes/catalog/urls';
export { videos } from '../../dev/fakes/catalog/videos';
export { createUser, jun, mina, sora } from '../../dev/fakes/database';
export { createNewItem } from '../../dev/fakes/newItem';
