export { WishlistScreen as default } from '@/wishlist/wishlist-screen';
