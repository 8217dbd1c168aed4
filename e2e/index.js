import './preview';
import './chartTouch';
import './listTouch';
import './doubleTap';
import './layout';
