import { withFieldGroup } from '../../../ui/form/use-app-form';

/** The fields of a Driver record. The `fields` prop says where the form holds their values. */
export const DriverFields = withFieldGroup({
  defaultValues: { name: '', licenceNo: '', phone: '' },
  render: ({ group }) => (
    <>
      <group.AppField name="name">
        {(field) => <field.TextField label="Name" autoCapitalize="words" autoCorrect={false} />}
      </group.AppField>
      <group.AppField name="licenceNo">
        {(field) => (
          <field.TextField
            label="Licence number"
            hint="Shippers never see it"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </group.AppField>
      <group.AppField name="phone">
        {(field) => (
          <field.TextField label="Phone" hint="Shippers see it once you accept their job" inputMode="tel" />
        )}
      </group.AppField>
    </>
  ),
});
