const needs = "manageForms";

export default {
  screens: [
    {
      name: "Templates",
      path: "admin/forms",
      needs,
      parent: () => "admin",
    },
    {
      name: "TemplateEditor",
      path: "admin/forms/edit",
      needs,
      parent: () => "admin/forms",
    },
    {
      name: "Posters",
      path: "admin/posters",
      needs,
      parent: () => "admin",
    },
  ],
};
