import mealSite from '../../assets/markers/meal_site.png';
import mealSiteHighlighted from '../../assets/markers/meal_site_highlighted.png';
import mobile from '../../assets/markers/mobile.png';
import mobileHighlighted from '../../assets/markers/mobile_highlighted.png';
import other from '../../assets/markers/other.png';
import otherHighlighted from '../../assets/markers/other_highlighted.png';
import pantry from '../../assets/markers/pantry.png';
import pantryHighlighted from '../../assets/markers/pantry_highlighted.png';
import schoolProgram from '../../assets/markers/school_program.png';
import schoolProgramHighlighted from '../../assets/markers/school_program_highlighted.png';
import searchCenter from '../../assets/markers/search_center.png';
import userLocation from '../../assets/markers/user_location.png';

/** Written by `npm run generate:assets`. */
export const markerImages = {
  resource: {
    pantry,
    meal_site: mealSite,
    school_program: schoolProgram,
    mobile,
    other,
  },
  highlightedResource: {
    pantry: pantryHighlighted,
    meal_site: mealSiteHighlighted,
    school_program: schoolProgramHighlighted,
    mobile: mobileHighlighted,
    other: otherHighlighted,
  },
  searchCenter,
  userLocation,
};
