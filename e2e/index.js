import './preview';
import './chartTouch';
import './listTouch';
import './layout';
