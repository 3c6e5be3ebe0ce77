export { SavedPlaceScreen as default } from '@/wishlist/saved-place-screen';
