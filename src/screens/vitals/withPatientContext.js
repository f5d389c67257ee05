import PatientContext from '../../components/alerts/PatientContext';

/** Gives a screen the `context` of the signed-in patient, or of the relative in its `ownerId` param. */
export const withPatientContext = PatientScreen => props => (
  <PatientContext ownerId={props.route.params?.ownerId} title="Family">
    {context => <PatientScreen {...props} context={context} />}
  </PatientContext>
);
