const needs = "manageForms";

export default {
  screens: [
    {
      name: "Templates",
      path: "admin/forms",
      needs,
      load: () => import("../../screens/forms/TemplatesScreen"),
      parent: () => "admin",
    },
    {
      name: "TemplateEditor",
      path: "admin/forms/edit",
      needs,
      load: () => import("../../screens/forms/TemplateEditorScreen"),
      parent: () => "admin/forms",
    },
    {
      name: "Posters",
      path: "admin/posters",
      needs,
      load: async () => ({ default: (await import("../drawnScreens")).Posters }),
      parent: () => "admin",
    },
  ],
};
