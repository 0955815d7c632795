import { useState } from 'react';
import { DeleteDataDialog } from '../../components/account/DeleteDataDialog';
import { ListGroup, ListRow } from '../../components/ui/ListGroup';

export function DeleteDataSection() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          label="Delete my data"
          icon="trash"
          isDestructive
          onPress={() => setIsDialogOpen(true)}
        />
      </ListGroup>
      {isDialogOpen && <DeleteDataDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
