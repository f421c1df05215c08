export const statusLook = {
  draft: { tone: "grey", icon: "create" },
  submitted: { tone: "blue", icon: "paper-plane" },
  in_review: { tone: "amber", icon: "eye" },
  action_planned: { tone: "purple", icon: "construct" },
  resolved: { tone: "green", icon: "checkmark-circle" },
  closed: { tone: "grey", icon: "lock-closed" },
  rejected: { tone: "red", icon: "close-circle" },
};

export const categoryLook = {
  unsafe_condition: { tone: "brand", icon: "warning" },
  hazard: { tone: "red", icon: "flame" },
  training_need: { tone: "blue", icon: "school" },
  incident: { tone: "purple", icon: "medkit" },
  general: { tone: "teal", icon: "clipboard" },
};

export const severityTone = { 1: "grey", 2: "grey", 3: "grey", 4: "amber", 5: "red" };
