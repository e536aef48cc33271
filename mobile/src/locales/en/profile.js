export default {
  photos: {
    noAccess: "Allow photo access in your phone's settings to add photos.",
    tooLarge: "A photo can be at most {{max}} MB.",
    unreadable: "That file is not a photo we can read. Try a JPEG or PNG.",
  },
};
