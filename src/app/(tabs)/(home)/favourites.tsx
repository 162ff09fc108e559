export { FavouritesPage as default } from "~/pages/favourites/favourites-page";
