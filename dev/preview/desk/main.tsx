import { renderRoot } from '../render-root';
import { Desk } from './Desk';

renderRoot(<Desk />);
