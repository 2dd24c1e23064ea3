import { RentalCard } from '../../../components/bookings/RentalCard';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';

export function BlockingRentals({ rentals }) {
  return (
    <>
      <ScreenIntro
        title={rentals.length === 1 ? 'Finish your rental first' : 'Finish your rentals first'}
        message="You can’t delete your account while a rental is under way. Open it to end it, and come back after its last day."
      />
      {rentals.map((rental) => (
        <RentalCard key={rental.id} booking={rental} />
      ))}
    </>
  );
}
