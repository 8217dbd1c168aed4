import { Notice } from '../../components/Notice';

const CAUSES = {
  read: 'could not be read from this phone’s storage. They are untouched; reopen the app to try again.',
  damaged: 'are partly or wholly damaged. What cannot be read is set aside, not deleted.',
  newer: 'come from a newer version of this app. They are set aside, not deleted.',
};

/** `problem` is a saved value's (stores/savedValue.js), or null. */
export function SavedProblem({ what, problem }) {
  return problem && <Notice icon="harddisk-remove" message={`Your saved ${what} ${CAUSES[problem]}`} />;
}
