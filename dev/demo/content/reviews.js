const defineReviews = (entries) => entries.map(([stars, text]) => ({ stars, text }));

/** Renters' reviews, by what was stored. "{host}" stands for the host's given name. */
export const SPACE_REVIEWS = {
  vehicles: defineReviews([
    [
      5,
      'Easy to get in and out, and the measurements were exact. {host} even sent a photo after a big storm.',
    ],
    [5, 'No more moving the car for street cleaning. I should have done this years ago.'],
    [4, 'Good spot at a fair price. The turn in is a little tight until you get the hang of it.'],
    [5, 'I was abroad for a month and never worried once. It started on the first try.'],
    [5, '{host} approved my request in ten minutes and I was parked by dinner.'],
    [5, 'A five-minute walk from my apartment, on a quiet, well-lit block.'],
    [4, 'Exactly as listed. Replies can take a few hours, but {host} always came through.'],
    [5, 'Clear instructions and a friendly host. I’ll be back next season.'],
    [3, 'The spot itself is fine, but twice I had to wait for a delivery van to move.'],
    [5, 'Half of what the commercial lot wanted, and much closer to home.'],
    [5, 'I needed a month while our own garage was rebuilt. This could not have been easier.'],
    [5, '{host} noticed that I’d left a window down and messaged me before the rain.'],
    [4, 'Level, roomy and easy to find. A tree next door drops some leaves, so bring a cover.'],
    [5, 'I came and went at all hours and it was never a problem.'],
    [5, 'Simple from start to finish. Thank you, {host}!'],
  ]),
  goods: defineReviews([
    [5, 'Clean, dry and bigger than it looks. {host} helped me carry the heavy things in.'],
    [5, 'It saved me between two leases. Everything came out just as it went in.'],
    [4, 'A good space and a kind host. Parking for the van took some patience.'],
    [5, 'Much cheaper than the storage place on the highway, and I could walk there.'],
    [5, 'My books and records were fine after a very humid month. No musty smell at all.'],
    [5, '{host} was flexible when my movers ran three hours late. Highly recommended.'],
    [4, 'It did the job well. Measure the entrance before you bring anything large.'],
    [5, 'It felt like leaving my things with a friend. Quick replies every time.'],
    [5, 'Spotless, secure and just like the photos.'],
    [5, 'I needed one box back at short notice and {host} made it happen the same evening.'],
    [5, 'We cleared out a room for the baby without giving anything away. Thanks, {host}.'],
    [5, 'Perfect while our floors were refinished. Moving in took twenty minutes.'],
    [3, 'My things were safe, but finding a time to pick them up took a few tries.'],
    [5, '{host} had a hand truck waiting and had already cleared a path. So thoughtful.'],
    [5, 'No admin fee, no surprise increase, no sales pitch. Just a nice neighbor with room.'],
    [4, 'A bit dusty, but dry and secure. Good value for the area.'],
    [5, 'I stored my dorm room here over the break and will do it again next year.'],
    [5, 'Booked at night, moved in the next morning. Everything was as described.'],
    [4, 'No surprises, which is all that I want from storage.'],
  ]),
};

export const RENTER_REVIEWS = defineReviews([
  [5, 'On time, tidy and easy to talk to. Welcome back any time.'],
  [5, 'Friendly and considerate. We hardly noticed that anyone was using the space.'],
  [4, 'Move-in ran late, but everything after that went smoothly.'],
  [5, 'Clear messages and careful with the place. I’d happily host again.'],
  [5, 'Always locked up and never blocked the way. Thank you!'],
  [5, 'Left the space cleaner than it was. An ideal renter.'],
  [5, 'Stored exactly what was described and always messaged before coming by.'],
]);

export function personalizeReview({ stars, text }, host) {
  const [givenName] = host.displayName.split(' ');
  return { stars, text: text.replace('{host}', givenName) };
}
