/** The User columns that `UserMapper.toSummary` and `toStaffSummary` read. */
export const USER_SUMMARY_SELECT = {
  id: true,
  displayName: true,
  photoId: true,
  idVerified: true,
  phoneVerified: true,
  rating: true,
  reviewCount: true,
  status: true,
  createdAt: true,
};
